import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { RENEWAL_TERMS } from '../../constants/legalTexts.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function PaywallTerms({ isBillingAvailable }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();

  return (
    <View style={tw`gap-1`}>
      <AppText variant="secondary" tone="muted" style={tw`text-center`}>
        Pourwell works without Pro: every recipe and Brew mode are free.
        {isBillingAvailable && ` ${RENEWAL_TERMS}`}
      </AppText>
      <View style={tw`flex-row flex-wrap justify-center`}>
        {isBillingAvailable && (
          <ActionButton
            variant="text"
            label="Restore purchase"
            onPress={() => navigation.navigate('Restore', { isOverPaywall: true })}
          />
        )}
        <ActionButton
          variant="text"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
        />
        <ActionButton
          variant="text"
          label="Terms"
          onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
        />
      </View>
    </View>
  );
}
