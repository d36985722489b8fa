import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Preferences } from '../../store/preferences/preferences';
import { NumberFormatControl } from '../options/number-format-control';
import { PrecisionStepper } from '../options/precision-stepper';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { ActionRow, ControlRow, ListSection } from '../ui/list';
import { SegmentedControl } from '../ui/segmented-control';
import { ToggleRow } from '../ui/toggle';
import { DrawingsSection } from './drawings-section';
import { NewDrawingSection } from './new-drawing-section';
import { SettingsPage } from './settings-page';

const THEME_LABELS: Readonly<Record<Preferences['theme'], string>> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
const THEME_OPTIONS = THEMES.map((value) => ({ value, label: THEME_LABELS[value] }));

export function SettingsScreen(): ReactElement {
  const preferences = usePreferences((state) => state);
  const updatePreferences = useUpdatePreferences();
  return (
    <SettingsPage title="Settings">
      <NewDrawingSection />
      <ListSection title="Results">
        <ControlRow label="Show as">
          <NumberFormatControl />
        </ControlRow>
        <ControlRow label="Decimal places">
          <PrecisionStepper />
        </ControlRow>
        <ToggleRow
          label="Radians beside degrees"
          isOn={preferences.showRadians}
          onChange={(showRadians) => updatePreferences({ showRadians })}
        />
      </ListSection>
      <ListSection title="Appearance">
        <ControlRow label="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
        </ControlRow>
      </ListSection>
      <DrawingsSection />
      <ListSection title="About">
        <ActionRow
          label="Show tips again"
          isDisabled={preferences.dismissedHints.length === 0}
          onPress={() => updatePreferences({ dismissedHints: [] })}
        />
        <ActionRow label="Font licences" hasChevron onPress={() => router.navigate('/licenses')} />
      </ListSection>
      <AppText variant="caption" color="textMuted" style={styles.footer}>
        Apothem {Constants.expoConfig?.version}
        {'\n'}Your drawings stay on this device.
      </AppText>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
