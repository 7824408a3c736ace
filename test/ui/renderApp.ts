import { ENGINE_COMMAND_NAMES, type EngineState } from '@sidehop/core';
import { createScriptedEngine } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { GALLERY_SERVICES } from '@sidehop/dev/gallery/platformServices';
import { SAMPLE_NOW } from '@sidehop/dev/gallery/samples/time';
import type { Step } from '@sidehop/dev/gallery/steps';
import type { GalleryState, ScriptedEngine } from '@sidehop/dev/gallery/types';
import { PRESS_LOCK_MS, SidehopApp } from '@sidehop/ui';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createElement } from 'react';

/** Advances the fake clock, and renders the result of every timer and promise that is due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Acts at once, as the second half of a double tap does. */
export async function performStepImmediately(step: Step) {
  const user = userEvent.setup();
  if (step.action === 'type') await user.paste(screen.getByLabelText(step.label), step.text);
  else await user[step.action](await screen.findByRole(step.role, { name: step.name }));
  await advanceTime(0);
}

/** Waits for the press lock to end before it presses a button. */
export async function performSteps(...steps: Step[]) {
  for (const step of steps) {
    if (step.action === 'press' && step.role === 'button') await advanceTime(PRESS_LOCK_MS);
    await performStepImmediately(step);
  }
}

/** Publishes `changes`, as the engine does after an event on the network. */
export async function updateState(engine: ScriptedEngine, changes: Partial<EngineState>) {
  await act(async () => engine.setState(changes));
  await advanceTime(0);
}

function createSpiedServices(overrides: GalleryState['services']) {
  const services = { ...GALLERY_SERVICES, playHaptic: () => {}, ...overrides };
  for (const [name, member] of Object.entries(services)) {
    const isComponent = /^[A-Z]/.test(name);
    if (typeof member === 'function' && !isComponent) jest.spyOn(services, name);
  }
  return services;
}

/**
 * Renders the whole app in `galleryState`, with a fake clock at `SAMPLE_NOW`. Every command of the
 * returned `engine`, and every function of `services`, is a spy.
 */
export async function renderApp(galleryState: GalleryState = {}) {
  jest.useFakeTimers({ now: SAMPLE_NOW });
  const engine = createScriptedEngine(galleryState);
  for (const name of ENGINE_COMMAND_NAMES) jest.spyOn(engine, name);
  const services = createSpiedServices(galleryState.services);
  const crashReporter = { reportError: jest.fn() };

  render(createElement(SidehopApp, { engine, platformServices: services, crashReporter }));
  await advanceTime(0);
  await performSteps(...(galleryState.steps ?? []));
  return { engine, services, crashReporter };
}
