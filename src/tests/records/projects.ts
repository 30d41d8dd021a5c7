import type { ProjectData } from '../../domain/projectData';

export function buildProject(fields: Partial<ProjectData> = {}): ProjectData {
  return {
    id: 'project-1',
    companyId: 'company-1',
    name: 'Cedar Ridge Medical',
    siteCity: 'Boise',
    pmUserId: 'user-dana',
    pmName: 'Dana Whitfield',
    contacts: [{ name: 'Priya Nair', email: 'priya@engineer.example', role: 'Engineer' }],
    cursor: '',
    sheets: [],
    markers: [],
    markerEvents: [],
    walks: [],
    walkMedia: [],
    rfis: [],
    rfiResponses: [],
    rfiEmails: [],
    tasks: [],
    taskComments: [],
    dailyLogs: [],
    mediaFiles: [],
    ...fields,
  };
}
