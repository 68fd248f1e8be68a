import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { Toggle } from "@/components/toggle";
import { GRAMMATICAL_GENDER_OPTIONS, PACE_OPTIONS } from "@/constants/profile-options";
import { useUpdateAccount } from "@/hooks/account-queries";
import { useLearner } from "@/hooks/use-learner";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";

import { OptionSettingRow } from "./option-setting-row";

function WaitForDoneRow(): ReactElement {
  const { user } = useLearner();
  const showToast = useToast();
  const accountUpdate = useUpdateAccount();
  const label = "Wait until I tap Done";
  const isOn = accountUpdate.isPending ? accountUpdate.variables.waitsForDone === true : user.waitsForDone;

  function saveSetting(waitsForDone: boolean): void {
    accountUpdate.mutate({ waitsForDone }, { onError: (error) => showToast(describeError(error)) });
  }

  return (
    <ListRow
      leading="pan-tool"
      label={label}
      description="Take your time to think"
      trailing={<Toggle label={label} isOn={isOn} onChange={saveSetting} />}
    />
  );
}

export function CallPreferencesSection(): ReactElement {
  const { user, tutor } = useLearner();
  return (
    <>
      <SectionHeader title="In conversation" />
      <RowGroup>
        <OptionSettingRow
          field="pace"
          icon="speed"
          label="Pace"
          value={PACE_OPTIONS[user.pace].label}
          explanation={`How long ${tutor.name} waits before answering you.`}
          options={PACE_OPTIONS}
        />
        <OptionSettingRow
          field="grammaticalGender"
          icon="spellcheck"
          label="Grammatical gender"
          value={GRAMMATICAL_GENDER_OPTIONS[user.grammaticalGender].label}
          explanation="French words change with the person they describe. Which forms should describe you?"
          options={GRAMMATICAL_GENDER_OPTIONS}
        />
        <WaitForDoneRow />
      </RowGroup>
    </>
  );
}
