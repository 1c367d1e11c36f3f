import { createControls } from './createControls';

const billingControl = {
  id: 'billing',
  label: 'Billing',
  options: ['purchased', { value: 'cancelled', label: 'User cancels' }],
};

test('a control starts at its first option', () => {
  const control = createControls().addControl(billingControl);

  expect(control.getValue()).toBe('purchased');
});

test('setValue changes the value before it calls onChange', () => {
  const controls = createControls();
  const observedValues = [];
  const control = controls.addControl({
    ...billingControl,
    onChange: value => observedValues.push(value, control.getValue()),
  });

  controls.setValue('billing', 'cancelled');

  expect(observedValues).toEqual(['cancelled', 'cancelled']);
});

test('setValue rejects an unknown option', () => {
  const controls = createControls();
  controls.addControl(billingControl);

  expect(() => controls.setValue('billing', 'refunded')).toThrow('refunded');
});

test('runAction runs the action with that id', () => {
  const controls = createControls();
  controls.addAction({ id: 'drop', label: 'Drop', run: () => 'dropped' });

  expect(controls.runAction('drop')).toBe('dropped');
});
