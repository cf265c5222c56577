import {ROUTES} from '~routes/routeNames';

/** The ways to add a tradie, as menu options whose value is a route name. */
export const ADD_TRADIE_OPTIONS = [
  {
    value: ROUTES.tradieForm,
    icon: 'pencil-outline',
    title: 'Manual',
    subtitle: 'Type in their details',
  },
  {
    value: ROUTES.contactPicker,
    icon: 'contacts-outline',
    title: 'From phone contacts',
    subtitle: 'Pick people you already have',
  },
  {
    value: ROUTES.websiteImport,
    icon: 'web',
    title: 'From website',
    subtitle: 'Paste a link to fill in the details',
  },
];
