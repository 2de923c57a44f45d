import './store/travel';
import './store/reminderHandlers';
import 'expo-router/entry';
