import { act, renderHook } from '@testing-library/react-native';
import { useCheckedForm } from '@/components/common/form/useCheckedForm';

const AMOUNTS = { mon: '60', tue: '40' };

async function openForm() {
  const save = jest.fn(async () => {});
  const { result } = await renderHook(() =>
    useCheckedForm<any, any>({
      defaultValues: ({ day = 'mon' }) => ({ day, amount: AMOUNTS[day], times: ['08:00', '20:00'] }),
      check: (value) => ({ ok: true, value }),
      save,
    }),
  );
  return { form: result, save, set: (name, value) => act(async () => result.current.set(name, value)) };
}

test('an untouched field follows the choice, and is saved as shown', async () => {
  const { form, save, set } = await openForm();
  await set('day', 'tue');
  expect(form.current.touched).toEqual({ day: 'tue' });
  await act(async () => form.current.submit());
  expect(save).toHaveBeenCalledWith({ day: 'tue', amount: '40', times: ['08:00', '20:00'] });
});

test('a touched field stays, even at its first value, until it is forgotten', async () => {
  const { form, set } = await openForm();
  await set('amount', '60');
  expect(form.current.dirty).toBe(false);
  await set('day', 'tue');
  expect(form.current).toMatchObject({ dirty: true, values: { amount: '60' } });
  await act(async () => form.current.forget('amount'));
  expect(form.current.values.amount).toBe('40');
  await act(async () => form.current.forget('day'));
  expect(form.current).toMatchObject({ dirty: false, values: { day: 'mon' } });
});

test('setting one item of a list keeps the others, and a list can be emptied', async () => {
  const { form, set } = await openForm();
  await set('times.1', '21:00');
  await set('times.0', '07:00');
  expect(form.current.touched).toEqual({ times: ['07:00', '21:00'] });
  await set('times', []);
  expect(form.current.values.times).toEqual([]);
});
