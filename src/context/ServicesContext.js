import { createContext, useContext, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { createServices, startServices } from '../services/createServices';

const ServicesContext = createContext(null);

export const ServicesProvider = ({ adapters, children }) => {
  const [services] = useState(() =>
    createServices(adapters, Dimensions.get('window').fontScale),
  );

  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext.Provider value={services}>
      <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
    </ServicesContext.Provider>
  );
};

export function useServices() {
  return useContext(ServicesContext);
}
