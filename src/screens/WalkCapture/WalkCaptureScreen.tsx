import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import CaptureBlocker, { type BlockReason } from './components/CaptureBlocker';
import CaptureControls from './components/CaptureControls';
import CaptureHeader from './components/CaptureHeader';
import CaptureNotice from './components/CaptureNotice';
import LeaveSheet from './components/LeaveSheet';
import SaveFailureNotice from './components/SaveFailureNotice';
import ViewfinderOverlay from './components/ViewfinderOverlay';
import { useCamera } from './hooks/useCamera';
import { type PermissionGrants, useCapturePermissions } from './hooks/useCapturePermissions';
import { useStorageLevel } from './hooks/useStorageLevel';
import { useWalkExit } from './hooks/useWalkExit';
import { useWalkSession } from './hooks/useWalkSession';
import withProject from '../../components/layout/withProject';
import { useServices } from '../../context/AppContext';
import { MAX_WALK_PHOTO_COUNT } from '../../domain/limits';
import type { StorageLevel } from '../../domain/walks/walkCapture';
import { listWalkMedia } from '../../domain/walks/walks';
import type { ProjectScreenProps, RootRoutes } from '../../navigation/routes';
import type { CameraHandle } from '../../services/CameraPreview';
import AppearanceProvider from '../../theme/AppearanceProvider';
import { fixedColors } from '../../theme/tokens';

function WalkCaptureScreen({ project, params }: ProjectScreenProps<'WalkCapture'>): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'WalkCapture'>>();
  const { CameraPreview } = useServices();
  const [isNarrationOn, setIsNarrationOn] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);

  const grants = useCapturePermissions();
  const storageLevel = useStorageLevel();
  const isInProgress = (walkId: string): boolean =>
    project.walks.some(({ id, status }) => id === walkId && status === 'capturing');
  const isWalkClosed = params.walkId !== undefined && !isInProgress(params.walkId);
  const blockReason = findBlockReason(grants, storageLevel, isWalkClosed);
  const session = useWalkSession(project, params.walkId, {
    shouldRecord: isNarrationOn && grants.microphone === true && !blockReason,
    shouldTrackPosition: grants.location === true,
  });
  const cameraRef = useRef<CameraHandle>(null);
  const camera = useCamera(session, cameraRef);
  const [exitWalk, isExiting] = useWalkExit(project, session, () => setIsLeaveSheetOpen(true));

  const photos = listWalkMedia(project, session.walkId).filter(({ kind }) => kind === 'photo');
  const [locationTag, setLocationTag] = useState(photos.at(-1)?.locationTag ?? '');
  const unsavedPhotoCount = useStore(
    session.writer.store,
    ({ unsavedMedia }) => unsavedMedia.filter(({ media }) => media.kind === 'photo').length,
  );
  const isAtPhotoLimit = photos.length + unsavedPhotoCount >= MAX_WALK_PHOTO_COUNT;
  const failureReason = blockReason ?? (camera.status === 'failed' ? 'cameraFailed' : null);
  // The user's own Finish or Discard closes the walk too.
  const shownReason = isExiting && failureReason === 'walkClosed' ? null : failureReason;

  // Once a new walk is stored it is treated like a resumed one, so that its removal is noticed.
  const isWalkStored = isInProgress(session.walkId);
  useEffect(() => {
    if (isWalkStored) {
      navigation.setParams({ walkId: session.walkId });
    }
  }, [isWalkStored, navigation, session]);

  return (
    <AppearanceProvider scheme="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        <CaptureHeader
          narration={session.narration}
          isTorchOn={isTorchOn}
          isCameraShown={grants.camera === true && !shownReason}
          onTorchChange={setIsTorchOn}
        />
        <View style={styles.viewfinder}>
          {shownReason && <CaptureBlocker reason={shownReason} onRetry={camera.restartCamera} />}
          {!shownReason && grants.camera && (
            <>
              <CameraPreview
                key={camera.restartCount}
                ref={cameraRef}
                isTorchOn={isTorchOn}
                onReady={() => camera.setStatus('ready')}
                onError={() => camera.setStatus('failed')}
              />
              <ViewfinderOverlay
                project={project}
                photos={photos}
                locationTag={locationTag}
                onLocationTagChange={setLocationTag}
              />
            </>
          )}
        </View>
        <SaveFailureNotice writer={session.writer} />
        {!shownReason && (
          <CaptureNotice
            narration={session.narration}
            grants={grants}
            isAtPhotoLimit={isAtPhotoLimit}
            isStorageLow={storageLevel === 'low'}
          />
        )}
        <CaptureControls
          narration={session.narration}
          isNarrationOn={isNarrationOn}
          canNarrate={grants.microphone !== false && !blockReason}
          canTakePhoto={camera.status === 'ready' && !blockReason && !isAtPhotoLimit && !isExiting}
          isFinishing={isExiting}
          onNarrationChange={setIsNarrationOn}
          onTakePhoto={() => void camera.takePhoto(locationTag)}
          onFinish={() => void exitWalk('finish')}
        />
      </View>
      {isLeaveSheetOpen && (
        <LeaveSheet onSelect={exitWalk} onClose={() => setIsLeaveSheetOpen(false)} />
      )}
    </AppearanceProvider>
  );
}

function findBlockReason(
  grants: PermissionGrants,
  storageLevel: StorageLevel,
  isWalkClosed: boolean,
): BlockReason | null {
  if (grants.camera === false) {
    return 'cameraDenied';
  }
  if (storageLevel === 'full') {
    return 'storageFull';
  }
  return isWalkClosed ? 'walkClosed' : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  viewfinder: { flex: 1, overflow: 'hidden' },
});

export default withProject(WalkCaptureScreen);
