import NativeDriveAuthorization from '../../specs/NativeDriveAuthorization';
import { createDriveAuthorization } from './driveAuthorization';

jest.mock('../../specs/NativeDriveAuthorization', () => ({
  authorize: jest.fn(),
  clearAccessToken: jest.fn(),
}));

const authorization = createDriveAuthorization();

test.each([true, false])(
  'requests only the app data scope when isInteractive is %s',
  async isInteractive => {
    NativeDriveAuthorization.authorize.mockResolvedValue('token-1');
    expect(await authorization.getAccessToken({ isInteractive })).toBe(
      'token-1',
    );
    expect(NativeDriveAuthorization.authorize).toHaveBeenLastCalledWith(
      'https://www.googleapis.com/auth/drive.appdata',
      isInteractive,
    );
  },
);

test('returns null when the user cancels or refuses consent', async () => {
  NativeDriveAuthorization.authorize.mockResolvedValue(null);
  expect(
    await authorization.getAccessToken({ isInteractive: true }),
  ).toBeNull();
});

test('rejects when Google Play services fails', async () => {
  NativeDriveAuthorization.authorize.mockRejectedValue(
    new Error('7: NETWORK_ERROR'),
  );
  await expect(
    authorization.getAccessToken({ isInteractive: false }),
  ).rejects.toThrow('NETWORK_ERROR');
});

test('clears a rejected token', async () => {
  await authorization.clearAccessToken('token-1');
  expect(NativeDriveAuthorization.clearAccessToken).toHaveBeenCalledWith(
    'token-1',
  );
});
