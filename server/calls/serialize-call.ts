import type { CallRow, CaptionLineRow } from "@/server/db/schema/calls";
import type { Call, StoredCaption } from "@/shared/api/calls";

export function serializeCall(call: CallRow): Call {
  return {
    id: call.id,
    origin: call.origin,
    state: call.state,
    tutorPersonaId: call.tutorPersonaId,
    startedAt: call.startedAt.toISOString(),
    endedAt: call.endedAt?.toISOString() ?? null,
    durationSec: call.durationSec,
    recordingKey: call.recordingKey,
    isFreeCall: call.isFreeCall,
  };
}

export function serializeCaption({ seq, speaker, fr, en, tMs, fix, recordingOffsetMs }: CaptionLineRow): StoredCaption {
  return { seq, speaker, fr, en, tMs, fix, recordingOffsetMs };
}
