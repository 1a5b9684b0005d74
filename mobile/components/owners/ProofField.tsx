import { MAX_UPLOAD_MEGABYTES, maxUploadBytes } from '@food/core';
import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceField } from '@/components/shared/ChoiceField';
import { FieldNote } from '@/components/shared';
import { t } from '@/lib/i18n';

export interface Proof {
  uri: string;
  name: string;
}

interface Props {
  proof: Proof | null;
  onChange: (proof: Proof) => void;
  error: string | undefined;
  disabled: boolean;
}

const megabytes = MAX_UPLOAD_MEGABYTES.proof;

export function ProofField({ proof, onChange, error, disabled }: Props): ReactElement {
  const [problem, setProblem] = useState<string>();
  const choose = async (): Promise<void> => {
    setProblem(undefined);
    const picked = await getDocumentAsync({ type: ['application/pdf', 'image/*'] }).catch(() =>
      setProblem(t('owners.claim.unreadable')),
    );
    const file = picked?.assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > maxUploadBytes('proof')) {
      setProblem(t('owners.claim.tooLarge', { megabytes }));
    } else {
      onChange({ uri: file.uri, name: file.name });
    }
  };
  return (
    <View className="gap-1.5">
      <ChoiceField
        label={t('owners.claim.proof')}
        icon="file-text"
        chosen={proof?.name}
        placeholder={t('owners.claim.chooseProof')}
        onPress={() => void choose()}
        error={problem ?? error}
        disabled={disabled}
      />
      <FieldNote hint={t('owners.claim.proofHint', { megabytes })} />
    </View>
  );
}
