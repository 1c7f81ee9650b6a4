import { View } from 'react-native';

import Logo from '../../../assets/brand/logo.svg';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { FREE_DAILY_ASK_LIMIT, FREE_ENTRY_LIMIT } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

const REASONS = {
  logFull: {
    title: 'Your log is full',
    text: `The free log holds ${FREE_ENTRY_LIMIT} brews. Go Pro, or delete some to make room.`,
  },
  importTooLarge: {
    title: 'Bring your whole log',
    text: `That import needs more room than the free ${FREE_ENTRY_LIMIT} brews.`,
  },
  quotaExceeded: {
    title: 'No asks left today',
    text: `Your ${FREE_DAILY_ASK_LIMIT} free asks come back at midnight. Go Pro to keep asking.`,
  },
  upgrade: {
    title: 'Brew without limits',
    text: 'Keep every brew and ask the coach as often as you like.',
  },
};

const BENEFITS = [
  {
    icon: 'notebook-outline',
    title: 'Unlimited brew log',
    text: `Every cup, not only ${FREE_ENTRY_LIMIT}`,
  },
  {
    icon: 'chat-question-outline',
    title: 'Unlimited coach questions',
    text: `Instead of ${FREE_DAILY_ASK_LIMIT} a day`,
  },
];

export function ProBenefits({ reason }) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`gap-3`}>
      <View style={tw`items-center gap-1 pb-1`}>
        <View aria-hidden style={tw`pb-2`}>
          <Logo width={56} height={56} />
        </View>
        <AppText role="heading" aria-level={2} variant="headline" style={tw`text-center`}>
          {REASONS[reason].title}
        </AppText>
        <AppText tone="muted" style={tw`text-center`}>
          {REASONS[reason].text}
        </AppText>
      </View>
      {BENEFITS.map(({ icon, title, text }) => (
        <View key={title} accessible style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-10 w-10 items-center justify-center rounded-full bg-accentTint`}>
            <Icon name={icon} size={22} color={colors.accent} />
          </View>
          <View style={tw`flex-1`}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="secondary" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
