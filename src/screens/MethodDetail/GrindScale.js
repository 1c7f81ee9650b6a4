import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

// The dot diameter for each grindLevel, from powder (1) to coarse (7).
const DOT_SIZES = [3, 5, 8, 11, 14, 17, 20];

export const GrindScale = memo(function GrindScale({ method }) {
  const { tw } = useAppTheme();
  return (
    <Section title="Grind size" note={`${method.grind}, like ${method.grindLikeness}`}>
      <Card
        accessible
        role="img"
        aria-label={`${method.grindLevel} of ${DOT_SIZES.length}, from fine to coarse`}
        style={tw`gap-1 py-3`}
      >
        <View style={tw`flex-row justify-between`}>
          {DOT_SIZES.map((size, index) => {
            const isSelected = index + 1 === method.grindLevel;
            return (
              <View
                key={size}
                style={tw.style(
                  'h-8.5 w-8.5 items-center justify-center rounded-full',
                  isSelected && 'border-2 border-accent bg-accentTint',
                )}
              >
                <View
                  style={[
                    tw.style('rounded-full', isSelected ? 'bg-accent' : 'bg-fieldBorder'),
                    { width: size, height: size },
                  ]}
                />
              </View>
            );
          })}
        </View>
        <View style={tw`flex-row justify-between`}>
          <AppText variant="secondary" tone="muted">
            Finer
          </AppText>
          <AppText variant="secondary" tone="muted">
            Coarser
          </AppText>
        </View>
      </Card>
    </Section>
  );
});
