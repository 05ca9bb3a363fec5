/** Defines the React Native APIs that react-native-web lacks. Import it before the app. */

import { AccessibilityInfo, BackHandler, InteractionManager, TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser has no hardware back button, and react-native-web logs an error on subscription.
BackHandler.addEventListener = () => ({ remove: () => {} });

// Like react-native-web's announceForAccessibility, these have no browser equivalent.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};

// Without a deadline, react-native-web renders list batches only when the browser is idle.
InteractionManager.setDeadline(100);
