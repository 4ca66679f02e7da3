import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext';
import type { AppServices } from '../services/AppServices';

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
