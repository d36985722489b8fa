import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import fontLicenses from '../../../assets/font-licenses.json';
import { AppText } from '../ui/app-text';
import { ListSection } from '../ui/list';
import { SPACING } from '../ui/tokens';
import { SettingsPage } from './settings-page';

export function LicensesScreen(): ReactElement {
  return (
    <SettingsPage title="Font licences">
      <ListSection title="Fonts">
        {fontLicenses.fonts.map(({ name, copyright }) => (
          <View key={name} style={styles.row}>
            <AppText variant="bodyMedium">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {copyright}
            </AppText>
          </View>
        ))}
      </ListSection>
      <ListSection title="Licence of both fonts">
        <View style={styles.row}>
          {fontLicenses.licenseParagraphs.map((paragraph) => (
            <AppText key={paragraph} variant="caption" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      </ListSection>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.lg } });
