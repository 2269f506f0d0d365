export { default } from '../../../src/screens/editProfile/EditProfileScreen';
