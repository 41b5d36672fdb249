import { useLocalizer } from '@/hooks/useLocalizer';
import type { useTemplatePhoto } from '@/hooks/useTemplatePhoto';

import { ListRow } from '../lists/ListRow';
import { ActionListDialog } from '../modals/ActionListDialog';
import { ProgressDialog } from '../modals/ProgressDialog';

export function TemplatePhotoDialogs({ photo }: { photo: ReturnType<typeof useTemplatePhoto> }) {
  const { t } = useLocalizer();
  if (photo.isUploading) {
    return (
      <ProgressDialog
        title={t('template.upload.title')}
        message={t('template.upload.message')}
        onCancel={photo.cancelUpload}
      />
    );
  }

  const libraryRow = (
    <ListRow
      icon="image-outline"
      title={t('template.source.library')}
      onPress={() => photo.selectSource('library')}
    />
  );
  switch (photo.openDialog) {
    case 'source':
      return (
        <ActionListDialog
          title={t('template.photograph')}
          message={t('template.source.message')}
          onDismiss={photo.closeDialog}
        >
          <ListRow
            icon="camera-outline"
            title={t('template.source.camera')}
            onPress={() => photo.selectSource('camera')}
          />
          {libraryRow}
        </ActionListDialog>
      );
    case 'cameraDenied':
      return (
        <ActionListDialog
          title={t('template.cameraDenied.title')}
          message={t('template.cameraDenied.message')}
          onDismiss={photo.closeDialog}
        >
          {libraryRow}
          <ListRow
            icon="cog-outline"
            title={t('template.cameraDenied.openSettings')}
            onPress={photo.openPermissionSettings}
          />
        </ActionListDialog>
      );
    case undefined:
      return null;
  }
}
