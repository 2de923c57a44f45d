import './store/reminderHandlers';
import 'expo-router/entry';
