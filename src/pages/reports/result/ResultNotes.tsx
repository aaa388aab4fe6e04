import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCutNotice } from './resultRows';
import type { ReportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/layout/Stack';
import { Notice } from '../../../components/Notice';
import { InfoIcon } from '../../../theme/icons';
import { sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

export function ResultNotes({ result }: { result: ReportResult }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      {result.isCut && (
        <Notice
          tone="warning"
          icon={InfoIcon}
          message={formatCutNotice(result)}
          detail={t('reports.cutMessage')}
        />
      )}
      {result.notes.map((note) => (
        <Row key={note} style={styles.note}>
          <InfoIcon size={sizes.iconSmall} color={colors.textSecondary} />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {note}
          </AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
