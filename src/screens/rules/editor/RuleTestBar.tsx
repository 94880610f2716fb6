import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Rule } from '../../../core/configuration/schemas/ruleSchema';
import type { RuleTestResult } from '../../../core/rules/PageInspector';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/TextField';
import { useRuntime } from '../../common/AppContext';
import { RuleTestCard } from './RuleTestCard';

/** Runs a sample value through the rule as edited, on the open page. */
export function RuleTestBar(): ReactElement {
  const { handleSubmit, watch } = useFormContext<Rule>();
  const { inspector } = useRuntime();
  const [sampleValue, setSampleValue] = useState('');
  const [sampleError, setSampleError] = useState<string>();
  const [result, setResult] = useState<RuleTestResult | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  // A result describes the rule as it was tested, so an edit removes it.
  useEffect(() => watch((_, { name }) => name && setResult(null)).unsubscribe, [watch]);

  async function testRule(rule: Rule): Promise<void> {
    if (sampleValue === '') {
      setSampleError('Type a value to test with.');
      return;
    }
    Keyboard.dismiss();
    setIsRunning(true);
    setResult(await inspector.testRule(rule, sampleValue));
    setIsRunning(false);
  }

  // Not awaited by `handleSubmit`, so that Save does not appear busy during a test.
  const startTest = (): void => void handleSubmit((rule) => void testRule(rule))();

  return (
    <>
      {result && <RuleTestCard result={result} />}
      <TextField
        label="Sample value"
        isLabelHidden
        placeholder="Sample value"
        isTechnical
        value={sampleValue}
        error={sampleError}
        returnKeyType="go"
        onSubmitEditing={startTest}
        onChangeText={(text) => {
          setSampleValue(text);
          setSampleError(undefined);
          setResult(null);
        }}
        accessory={
          <Button label="Test" icon={Play} variant="tonal" isBusy={isRunning} onPress={startTest} />
        }
      />
    </>
  );
}
