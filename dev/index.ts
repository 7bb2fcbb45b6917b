import { phoneServices } from '@/services/phoneServices';
import { registerApp } from '../App';
import { withStandIns } from './standIns';

registerApp(withStandIns(phoneServices()));
