import '@/services/turns.service';
import 'expo-router/entry';
