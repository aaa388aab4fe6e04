import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriceEffect } from './PriceEffect';
import { type PriceFormOptions, usePriceForm } from './usePriceForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { ProductIcon } from '../../theme/icons';
import { sizes, spacing } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';

export function PriceEditor(props: PriceFormOptions): ReactElement {
  const { product, changes } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const form = usePriceForm(props);
  const cost = product.cost && t('prices.cost', { amount: formatAmount(product.cost) });
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ProductIcon} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {product.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {compact([product.category ?? product.sku, cost]).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Row>
        <Column isFlexible accessible>
          <FormField label={t('prices.currentPrice')}>
            <Column style={styles.currentPrice}>
              <AppText variant="title" color="textSecondary" fitsOneLine>
                {formatAmount(product.price)}
              </AppText>
            </Column>
          </FormField>
        </Column>
        <Column isFlexible>
          <TextField
            autoFocus
            label={t('prices.newPrice')}
            inputMode="decimal"
            returnKeyType="done"
            value={form.text}
            onChangeText={form.setText}
            onSubmitEditing={() => void form.submitForm()}
            style={styles.priceInput}
          />
        </Column>
      </Row>
      {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
      <PriceEffect product={product} newPrice={form.newPrice} />
      <Button
        label={t('prices.save')}
        isDisabled={form.isDisabled}
        isLoading={changes.isSaving}
        onPress={form.submitForm}
      />
      {form.confirmation.isOpen && (
        <ConfirmDialog
          title={t('prices.confirm.title')}
          message={t('prices.confirm.message', {
            name: product.name,
            oldPrice: formatAmount(product.price),
            newPrice: formatAmount(form.newPrice ?? null),
          })}
          confirmLabel={t('prices.confirm.action')}
          onConfirm={form.saveWithoutConfirmation}
          onCancel={form.confirmation.close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  currentPrice: { minHeight: sizes.input, justifyContent: 'center', paddingLeft: spacing.xs },
  priceInput: {
    paddingVertical: spacing.xs,
    fontFamily: textVariants.title.fontFamily,
    fontSize: textVariants.title.fontSize,
  },
});
