export { LicensesScreen as default } from '../components/settings/licenses-screen';
