import NativeDriveAuthorization from '../../specs/NativeDriveAuthorization';

// Grants access to the app's hidden directory, and to no other file in the user's Drive.
const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** Android only. Google Play services caches and refreshes the tokens. */
export function createDriveAuthorization() {
  return {
    /**
     * Resolves with null when the user has not consented. Only an interactive
     * request shows the consent screen.
     */
    async getAccessToken({ isInteractive }) {
      const token = await NativeDriveAuthorization.authorize(
        APP_DATA_SCOPE,
        Boolean(isInteractive),
      );
      return token ?? null;
    },

    /** Removes a token that Drive rejected from the cache. */
    async clearAccessToken(token) {
      await NativeDriveAuthorization.clearAccessToken(token);
    },
  };
}
