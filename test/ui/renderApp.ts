import { ENGINE_COMMAND_NAMES, type EngineState } from '@sidehop/core';
import { createScriptedEngine } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { GALLERY_SERVICES } from '@sidehop/dev/gallery/platformServices';
import { SAMPLE_NOW } from '@sidehop/dev/gallery/samples/time';
import type { Step } from '@sidehop/dev/gallery/steps';
import type { GalleryState, ScriptedEngine } from '@sidehop/dev/gallery/types';
import { SidehopApp } from '@sidehop/ui';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createElement } from 'react';

/** Advances the fake clock, and renders the result of every timer and promise that is due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function performSteps(...steps: Step[]) {
  const user = userEvent.setup();
  for (const step of steps) {
    if (step.action === 'type') await user.paste(screen.getByLabelText(step.label), step.text);
    else await user[step.action](await screen.findByRole(step.role, { name: step.name }));
    await advanceTime(0);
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
