import {useCreateClip} from '../../../api/clips';
import type {EventCard} from '../../../api/generated';
import {showToast} from '../../../components';
import {UnusableFileError} from '../../../components/uploads/fileUploader';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {usePersistedState} from '../../../offline/usePersistedState';
import {useServices} from '../../../services/ServicesProvider';

export const MAX_CLIP_SECONDS = 60;
export const MAX_CAPTION_LENGTH = 200;
/** A "60 s" export measures slightly more, and the server trims it. */
const DURATION_TOLERANCE_SECONDS = 0.5;

interface ClipDraft {
  durationSeconds: number;
  event: EventCard | null;
  caption: string;
}

const EMPTY_DRAFT: ClipDraft = {durationSeconds: 0, event: null, caption: ''};

/** The clip being posted. It survives navigation, failures and restarts. */
export function useClipDraft(djId: string) {
  const {mediaPicker} = useServices();
  const createClip = useCreateClip();
  const upload = useFileUpload('clip', djId);
  const [draft, setDraft, clearDraft] = usePersistedState(
    `draft/clip/${djId}`,
    EMPTY_DRAFT,
  );

  function updateDraft(changes: Partial<ClipDraft>) {
    setDraft(current => ({...current, ...changes}));
  }

  async function pickShortVideo() {
    const video = await mediaPicker.pickVideo();
    if (video) {
      const {durationSeconds} = video;
      if (durationSeconds >= MAX_CLIP_SECONDS + DURATION_TOLERANCE_SECONDS) {
        throw new UnusableFileError(
          `This video is ${Math.round(durationSeconds)} seconds long. ` +
            `Clips can be up to ${MAX_CLIP_SECONDS} seconds, so trim it first.`,
        );
      }
      updateDraft({durationSeconds});
    }
    return video;
  }

  async function postClip(): Promise<boolean> {
    const isPosted = await upload.submitFile(media =>
      createClip.mutateAsync({
        djId,
        mediaId: media.id,
        eventId: draft.event?.id,
        caption: draft.caption,
      }),
    );
    if (isPosted) {
      clearDraft();
      showToast('Clip uploaded', {tone: 'success'});
    }
    return isPosted;
  }

  async function discardClip() {
    clearDraft();
    await upload.discardFile();
  }

  return {
    draft,
    upload,
    updateDraft,
    chooseVideo: () => upload.selectFile(pickShortVideo),
    postClip,
    discardClip,
  };
}
