import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Takes a view out of the Tab order on desktop. Phones ignore it. */
    inert?: boolean;
  }
}
