import { SheetScreen } from '../../screens/sheets/SheetScreen';
import { Stack } from './stack';

export const sheetScreens = (
  <Stack.Group>
    <Stack.Screen name="Sheet" component={SheetScreen} />
  </Stack.Group>
);
