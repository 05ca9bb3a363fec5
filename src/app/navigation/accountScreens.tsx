import { AboutScreen } from '../../screens/auth/AboutScreen';
import { ChangeEmailScreen } from '../../screens/auth/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/auth/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/auth/EditProfileScreen';
import { Stack } from './stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
