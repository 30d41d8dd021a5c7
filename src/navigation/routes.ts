import type { ProjectData } from '../domain/projectData';

interface ProjectParams {
  projectId: string;
}

/** A point on a sheet, as fractions of its width and height from the top left. */
export interface SheetPosition {
  sheetId: string;
  x: number;
  y: number;
}

export type RootRoutes = {
  Home: undefined;
  Project: ProjectParams;
  Sync: undefined;
  PhotoViewer: { mediaIds: string[]; index: number };

  WalkCapture: ProjectParams & { walkId?: string };
  WalkReport: ProjectParams & { walkId: string };
  ReportEditor: ProjectParams & { walkId: string };

  Plan: ProjectParams & { sheetId?: string; focus?: SheetPosition };
  MarkerDetail: ProjectParams & { markerId: string };

  NewRfi: ProjectParams & { markerId?: string; position?: SheetPosition };
  RfiDetail: ProjectParams & { rfiId: string };
  RfiEmail: ProjectParams & { rfiId: string };

  TaskDetail: ProjectParams & { taskId: string };

  DailyLogDetail: ProjectParams & { logId: string };
  DailyLogEditor: ProjectParams & { logId?: string };

  Chat: { conversationId?: string };
  Calculators: undefined;
  CompanyMemory: undefined;

  WikiArticle: { articleId: string };

  Storage: undefined;
};

export type HomeTabRoutes = Record<'Projects' | 'Assistant' | 'Wiki' | 'Settings', undefined>;

export type ProjectTabRoutes = Record<
  'Walks' | 'Markers' | 'RFIs' | 'Tasks' | 'Logs',
  ProjectParams
>;

/** The props that `withProject` gives the screen of a route. */
export interface ProjectScreenProps<Name extends keyof (RootRoutes & ProjectTabRoutes)> {
  project: ProjectData;
  params: (RootRoutes & ProjectTabRoutes)[Name];
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
