jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/root/Root', () => ({}));

test('the production entry defines the location task by itself, with nothing rendered', () => {
  require('../../index');
  expect(require('expo-task-manager').defineTask).toHaveBeenCalledTimes(1);
});
