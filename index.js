// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import "intl-pluralrules";
import "react-native-get-random-values";

import { AppRegistry } from "react-native";
import LinearGradient from "react-native-linear-gradient";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { NativeDatePicker } from "./src/app/NativeDatePicker";
import { startApp } from "./src/app/startApp";
import { createNativeServices } from "./src/core/platform/native/createNativeServices";
import { registerBackgroundTask } from "./src/core/platform/native/registerBackgroundTask";

// A watch message can launch the app with no screen, so the services start here and not in React.
const { store, loaded } = startApp(createNativeServices());
registerBackgroundTask(loaded);

const components = { Gradient: LinearGradient, DatePicker: NativeDatePicker };

function Root() {
  return <App store={store} components={components} />;
}

AppRegistry.registerComponent(appName, () => Root);
