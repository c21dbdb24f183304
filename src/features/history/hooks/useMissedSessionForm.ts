import type { LocalDate } from "@hapjang/contracts/primitives";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { dayStatsAtom, recordsAtom, sessionRepositoryAtom } from "../../../atoms/recordAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { getDayStat, getDisplayedTarget } from "../../../core/records/dayStats";
import { getLocalTime } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTrySave } from "../../../hooks/useTrySave";
import {
  buildMissedSession,
  missedSessionFormSchema,
  suggestStart,
} from "../services/missedSession";

const DEFAULT_START_TIME = "06:00";

export function useMissedSessionForm(initialDate: LocalDate) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock, generateId } = useAtomValue(deviceServicesAtom);
  const sessionRepository = useAtomValue(sessionRepositoryAtom);
  const records = useAtomValue(recordsAtom);
  const dayStat = getDayStat(useAtomValue(dayStatsAtom), initialDate);
  const showSnackbar = useSetAtom(snackbarAtom);
  const trySave = useTrySave();
  // One id for the form's lifetime makes a repeated submission idempotent.
  const [sessionId] = useState(generateId);
  const [isSaved, setIsSaved] = useState(false);
  const lastSession = records.bowSessions.at(-1);
  const usualTime = lastSession ? getLocalTime(lastSession.startedAt) : DEFAULT_START_TIME;
  const target = getDisplayedTarget(records, dayStat);

  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(missedSessionFormSchema),
    defaultValues: {
      ...suggestStart(initialDate, usualTime, target, clock),
      count: "",
      target: String(target),
      durationMin: "",
    },
  });

  const submitForm = handleSubmit(async (values) => {
    const session = buildMissedSession(sessionId, values, clock);
    if (Date.parse(session.endedAt) > clock.getNowMs()) {
      setError("time", { message: t("history.add.inFuture") });
    } else if (await trySave(sessionRepository.addSession(session))) {
      setIsSaved(true);
      const date = formatDate(values.date, "monthDay");
      showSnackbar({ message: t("history.add.added", { count: values.count, date }) });
    }
  });

  return { control, formState, isSaved, submitForm };
}
