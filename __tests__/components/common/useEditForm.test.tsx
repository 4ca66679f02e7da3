import { render, screen } from '@testing-library/react-native';
import { Controller } from 'react-hook-form';
import { Text } from 'react-native';
import { z } from 'zod';
import { useEditForm } from '../../../src/hooks/useEditForm';

const schema = z.object({ values: z.record(z.string(), z.array(z.string())) });

function ValuesForm({
  values,
  hasInputs = true,
}: z.infer<typeof schema> & { hasInputs?: boolean }) {
  const { form, isDirty } = useEditForm({
    schema,
    storedValues: { values },
    save: async () => null,
  });
  return (
    <>
      <Text>{`isDirty=${isDirty}`}</Text>
      {Object.keys(hasInputs ? values : {}).map((fieldId) => (
        <Controller
          key={fieldId}
          control={form.control}
          name={`values.${fieldId}`}
          render={({ field }) => <Text>{field.value}</Text>}
        />
      ))}
    </>
  );
}

test('an input that mounts after the form takes its stored value and is not dirty', async () => {
  render(<ValuesForm values={{}} />);
  screen.rerender(<ValuesForm values={{ city: ['Leeds'] }} />);

  expect(await screen.findByText('Leeds')).toBeTruthy();
  expect(screen.getByText('isDirty=false')).toBeTruthy();
});

test('a field follows its stored value while its input is not mounted', async () => {
  render(<ValuesForm values={{ city: ['York'] }} hasInputs={false} />);
  screen.rerender(<ValuesForm values={{ city: ['Leeds'] }} hasInputs={false} />);
  screen.rerender(<ValuesForm values={{ city: ['Leeds'] }} />);

  expect(await screen.findByText('Leeds')).toBeTruthy();
  expect(screen.getByText('isDirty=false')).toBeTruthy();
});
