import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import { matchesUrlPattern, suggestUrlPattern } from '../../../core/rules/urlPattern';
import { Button } from '../../../ui/Button';
import type { FieldProps } from '../../../ui/Field';
import { FormTextField } from '../../../ui/FormTextField';
import { SPACING } from '../../../ui/tokens';
import { useOpenPageUrl } from '../../common/useOpenPageUrl';

export function UrlPatternField(): ReactElement {
  const { control, setValue } = useFormContext<Rule>();
  const urlPattern = useWatch({ control, name: 'urlPattern' }).trim();
  const pageUrl = useOpenPageUrl();
  const isMatching = pageUrl !== null && matchesUrlPattern(urlPattern, pageUrl);
  return (
    <View>
      <FormTextField
        control={control}
        name="urlPattern"
        label="On pages matching"
        placeholder="Address, or * for every page"
        isTechnical
        {...getHint(pageUrl !== null && urlPattern !== '', isMatching)}
      />
      {pageUrl !== null && !isMatching && (
        <Button
          label="Match the open page"
          variant="tonal"
          isCompact
          style={styles.action}
          onPress={() =>
            setValue('urlPattern', suggestUrlPattern(pageUrl), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </View>
  );
}

function getHint(canCompare: boolean, isMatching: boolean): Pick<FieldProps, 'hint' | 'hintTone'> {
  if (!canCompare) return { hint: '* stands for any text, as in */receiving*' };
  return isMatching
    ? { hint: 'Matches the open page', hintTone: 'success' }
    : { hint: 'Doesn’t match the open page', hintTone: 'warning' };
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
