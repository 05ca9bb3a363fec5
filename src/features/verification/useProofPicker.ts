import { useState } from 'react';

import { useServices } from '../../shared/services/environment';
import type {
  Photo,
  PhotoFailure,
  PhotoResult,
  PhotoSource,
} from '../../shared/services/PhotoPicker';

const MAX_PROOF_BYTES = 2 * 1024 * 1024;

export type ProofPickFailure = { source: PhotoSource; cause: PhotoFailure | 'tooLarge' };

type ProofPicker = {
  pickProof: (source: PhotoSource) => Promise<void>;
  /** Why the latest pick gave no usable photo. */
  failure: ProofPickFailure | null;
};

export function useProofPicker(onPick: (photo: Photo) => void): ProofPicker {
  const { photoPicker } = useServices();
  const [failure, setFailure] = useState<ProofPickFailure | null>(null);

  const pickProof = async (source: PhotoSource): Promise<void> => {
    setFailure(null);
    const result = await photoPicker
      .pickPhoto(source)
      .catch((): PhotoResult => ({ status: 'unreadable' }));
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status !== 'picked') {
      setFailure({ source, cause: result.status });
    } else if (result.photo.byteCount > MAX_PROOF_BYTES) {
      setFailure({ source, cause: 'tooLarge' });
    } else {
      onPick(result.photo);
    }
  };

  return { pickProof, failure };
}
