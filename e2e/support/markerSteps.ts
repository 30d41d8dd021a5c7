import type { PreviewPhone } from './PreviewPhone';

export async function openMarkerList(phone: PreviewPhone, email?: string) {
  await phone.signIn(email);
  await phone.openProjectTab('Markers');
}

export function searchMarkers(phone: PreviewPhone, query: string) {
  return phone.page.getByRole('searchbox', { name: 'Label, room or circuit' }).fill(query);
}

export async function openMarker(phone: PreviewPhone, label: string) {
  await searchMarkers(phone, label);
  await phone.pressButton(new RegExp(`^${label},`));
}
