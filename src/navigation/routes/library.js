import { LibraryImportScreen } from '../../screens/LibraryImportScreen';
import { LicencesScreen } from '../../screens/LicencesScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { ThemesScreen } from '../../screens/ThemesScreen';

export const LIBRARY_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Themes', component: ThemesScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licences', component: LicencesScreen },
  { name: 'LibraryImport', component: LibraryImportScreen },
];
