export { usePreventRemove as usePreventLeave } from 'expo-router/react-navigation'
