import 'expo-router/entry'
import { defineBackgroundCheck } from '@/features/notifications/device/backgroundCheck'

// Here and not in a layout, because Android runs a background task without loading any route.
defineBackgroundCheck()
