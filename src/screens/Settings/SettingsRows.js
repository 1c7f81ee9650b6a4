import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useSettingsStore } from '../../hooks/useStores.js';

const ROW_CLASSES = 'min-h-13 flex-row items-center gap-3.5 py-1.5';

function RowContent({ icon, title, description, ...textContainerProps }) {
  const { tw, colors } = useAppTheme();
  return (
    <>
      <Icon name={icon} size={22} color={colors.accent} />
      <View style={tw`flex-1`} {...textContainerProps}>
        <AppText variant="rowTitle">{title}</AppText>
        {description && (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

export function ActionRow({ icon, title, description, trailingIcon = 'chevron-right', ...props }) {
  const { tw, colors } = useAppTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      style={tw.style(ROW_CLASSES)}
      {...props}
    >
      <RowContent icon={icon} title={title} description={description} />
      <Icon name={trailingIcon} size={20} color={colors.muted} />
    </Touchable>
  );
}

/** Toggles the boolean setting `settingName`. */
export function SwitchRow({ settingName, icon, title, description }) {
  const { tw } = useAppTheme();
  const isEnabled = useSettingsStore((state) => state[settingName]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <View style={tw.style(ROW_CLASSES)}>
      <RowContent icon={icon} title={title} description={description} aria-hidden />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={title}
        accessibilityHint={description}
        value={isEnabled}
        onValueChange={(value) => updateSettings({ [settingName]: value })}
      />
    </View>
  );
}
