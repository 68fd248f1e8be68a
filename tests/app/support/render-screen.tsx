import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from "react";

import { AppProviders } from "@/app/app-providers";
import { Stack, STACK_OPTIONS } from "@/app/navigation/stack";
import { useAccountQuery } from "@/hooks/account-queries";
import { convertToLearner, LearnerContext } from "@/hooks/use-learner";
import { useSessionState } from "@/hooks/use-session-state";
import type { ScreenProps, StackParams } from "@/lib/routes";
import type { Account } from "@/shared/api/account";
import { encodeWav } from "@/shared/audio/wav";

import { buildAccount } from "./build-account";
import { advanceTime } from "./device-state";
import { type FakeApi, type FakeRoutes, installFakeApi, MEDIA_KEY } from "./fake-api";
import { createFakeServices, type FakeServices } from "./fake-services";

const ROUTE_NAMES: (keyof StackParams)[] = [
  "Launch",
  "Welcome",
  "Onboarding",
  "SignIn",
  "TutorReveal",
  "Tabs",
  "Room",
  "Call",
  "IncomingCall",
  "Summary",
  "Paywall",
  "Schedule",
  "Recordings",
  "Recording",
  "Goal",
  "Phrasebook",
  "Memory",
  "ChangeTutor",
];

export type AppOptions = {
  /** Null starts signed out. */
  account?: Account | null;
  routes?: FakeRoutes;
  services?: Partial<FakeServices>;
  isOffline?: boolean;
};

type ScreenOptions<RouteName extends keyof StackParams> = AppOptions & {
  params?: StackParams[RouteName];
  /** Wraps the navigator, for a feature's own provider. */
  wrapper?: ComponentType<{ children: ReactNode }>;
  /** Other real screens. Every remaining route renders nothing. */
  screens?: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
};

export type AppFakes = { api: FakeApi; services: FakeServices };
export type RenderedScreen = AppFakes & { navigation: NavigationContainerRefWithCurrent<StackParams> };

export function createAppFakes({ account = buildAccount(), routes, services, isOffline }: AppOptions): AppFakes {
  const defaultRoutes: FakeRoutes = {
    "GET /health": { status: "ok" },
    "POST /media": { mediaKey: MEDIA_KEY },
    "POST /speech": () => new Response(encodeWav({ samples: new Int16Array(1_600), sampleRate: 16_000 })),
    ...(account && { "GET /me": account }),
  };
  return {
    api: installFakeApi({ ...defaultRoutes, ...routes }, isOffline),
    services: { ...createFakeServices(account && "test-token"), ...services },
  };
}

function BlankScreen(): null {
  return null;
}

function LearnerProvider({
  cachedAccount,
  children,
}: {
  cachedAccount: Account | null;
  children: ReactNode;
}): ReactElement | null {
  const { status } = useSessionState();
  const account = useAccountQuery().data ?? cachedAccount;
  return status === "restoring" ? null : (
    <LearnerContext value={account && convertToLearner(account)}>{children}</LearnerContext>
  );
}

/** Renders one screen above the Tabs route, inside the app's real providers. Render a tab screen as "Tabs". */
export async function renderScreen<RouteName extends keyof StackParams>(
  routeName: RouteName,
  component: ComponentType<ScreenProps<RouteName>>,
  {
    params,
    wrapper: Wrapper = Fragment,
    screens,
    account = buildAccount(),
    ...appOptions
  }: ScreenOptions<RouteName> = {},
): Promise<RenderedScreen> {
  const fakes = createAppFakes({ ...appOptions, account });
  const navigation = createNavigationContainerRef<StackParams>();
  const components = { ...screens, [routeName]: component } as Partial<Record<keyof StackParams, ComponentType>>;
  const routes = [...(routeName === "Tabs" ? [] : [{ name: "Tabs" }]), { name: routeName, params }];

  render(
    <AppProviders platformServices={fakes.services}>
      <LearnerProvider cachedAccount={account}>
        <NavigationContainer ref={navigation} initialState={{ routes }}>
          <Wrapper>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              {ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={components[name] ?? BlankScreen} />
              ))}
            </Stack.Navigator>
          </Wrapper>
        </NavigationContainer>
      </LearnerProvider>
    </AppProviders>,
  );
  await advanceTime(0);
  return { ...fakes, navigation };
}
