import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useForm } from './use-form';

const Fields = z.object({ name: z.string(), unit: z.string() });

test('a field that syncs in while the form is open does not count as edited', async () => {
  const { result, rerender } = renderHook((record) => useForm(Fields, record), {
    initialProps: { name: 'Van', unit: 'mi' },
  });
  rerender({ name: 'Van', unit: 'km' });
  await act(async () => result.current.field('name').onChange('Truck'));
  expect(result.current.edited(result.current.values)).toEqual({ name: 'Truck' });
});
