import type { UserProfile } from '../../api/generated/schema';

const company = {
  id: 'company-1',
  name: 'Northline Fire',
  active: true,
  brandLogoUrl: null,
  emailFooter: '',
  timeZone: 'America/Boise',
};

export const TECH: UserProfile = {
  id: 'user-sam',
  name: 'Sam Kerr',
  email: 'sam@northline.example',
  role: 'tech',
  company,
};

export const LEAD: UserProfile = {
  id: 'user-luis',
  name: 'Luis Ortega',
  email: 'luis@northline.example',
  role: 'lead',
  company,
};

export const PM: UserProfile = {
  id: 'user-dana',
  name: 'Dana Whitfield',
  email: 'dana@northline.example',
  role: 'pm',
  company,
};
