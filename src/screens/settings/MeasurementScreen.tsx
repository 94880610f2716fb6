import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  measurementSchema,
  type MeasurementSettings,
} from '../../core/configuration/schemas/measurementSchema';
import { FilterChips } from '../../ui/FilterChips';
import { FormTextField } from '../../ui/FormTextField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useRuntime } from '../common/AppContext';
import { MeasurementExample } from './MeasurementExample';
import { UNIT_LABELS } from './settingDescriptions';
import { SettingsForm } from './SettingsForm';

type Unit = MeasurementSettings['unit'];

const UNIT_OPTIONS = measurementSchema.shape.unit
  .unwrap()
  .options.map((unit) => ({ value: unit, label: UNIT_LABELS[unit] }));

/** Finest first. */
const COMMON_STEPS: Record<Unit, readonly [string, ...string[]]> = {
  m: ['0.001', '0.005', '0.01', '0.1'],
  ft: ['1/12', '1/8', '1/4', '1/2', '1'],
  in: ['1/16', '1/8', '1/4', '1/2', '1'],
};

export function MeasurementScreen(): ReactElement {
  const { configuration } = useRuntime();
  const measurement = useStore(configuration.store, (state) => state.measurement);
  const form = useForm({
    resolver: zodResolver(measurementSchema),
    // This screen can be open in both the Devices tab and the Settings tab.
    values: measurement,
    mode: 'onTouched',
  });
  const { field: unitField } = useController({ control: form.control, name: 'unit' });
  const unit = unitField.value ?? measurement.unit;
  const step = String(useWatch({ control: form.control, name: 'step' }));

  function chooseStep(chosenStep: string): void {
    form.setValue('step', chosenStep, { shouldDirty: true, shouldValidate: true });
  }

  function chooseUnit(chosenUnit: Unit): void {
    unitField.onChange(chosenUnit);
    // A step that suits one unit rarely suits another. A step that the user typed is kept.
    if (COMMON_STEPS[unit].includes(step) && !COMMON_STEPS[chosenUnit].includes(step)) {
      chooseStep(COMMON_STEPS[chosenUnit][0]);
    }
  }

  return (
    <SettingsForm
      title="Measurement"
      form={form}
      onSave={(settings) => configuration.updateMeasurement(settings)}
    >
      {(submitForm) => (
        <>
          <MeasurementExample settings={measurementSchema.safeParse({ unit, step }).data} />

          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={chooseUnit}
          />

          <View>
            <FormTextField
              control={form.control}
              name="step"
              label={`Round to the nearest (${unit})`}
              hint="A fraction or a decimal."
              isTechnical
              // No numeric keypad has a slash. Android shows its text keyboard for this type.
              keyboardType="numbers-and-punctuation"
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <FilterChips
              label="Common steps"
              options={COMMON_STEPS[unit].map((value) => ({ value, label: `${value} ${unit}` }))}
              value={step}
              onChange={chooseStep}
            />
          </View>
        </>
      )}
    </SettingsForm>
  );
}
