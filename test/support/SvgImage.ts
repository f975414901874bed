// Metro compiles an imported .svg file to a component. Jest maps each one to this.
export { View as default } from 'react-native';
