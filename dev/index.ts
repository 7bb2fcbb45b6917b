import Constants from 'expo-constants';
import { phoneServices } from '@/services/phoneServices';
import { registerApp } from '../App';
import { withStandIns } from './standIns';

// On a phone, localhost is the phone. The server runs beside the bundler that served this code.
const [host = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];

registerApp(withStandIns(phoneServices(), host));
