import { createContext } from 'react';
import type { AppServices } from '../services/AppServices';

export const ServicesContext = createContext<AppServices | null>(null);
