export { usePreventRemove as useHoldRoute } from 'expo-router/react-navigation'
