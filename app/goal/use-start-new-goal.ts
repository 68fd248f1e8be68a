import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { cacheAccount } from "@/hooks/account-queries";
import { useServices } from "@/hooks/use-services";
import { type GoalResponse, goalResponseSchema, type NewGoalRequest } from "@/shared/api/goal";

export function useStartNewGoal(): UseMutationResult<GoalResponse, Error, NewGoalRequest> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => api.requestJson("POST", "/goal", goalResponseSchema, { body }),
    onSuccess: ({ goal }) => cacheAccount(queryClient, { goal }),
  });
}
