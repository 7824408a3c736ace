#include "pch.h"

#include "AutolinkedNativeModules.g.h"
#include "HostModule.h"
#include "System/FileDrag.h"
#include "System/MainWindow.h"
#include "System/ShortcutKeys.h"
#include "System/SidecarProcess.h"
#include "System/SingleInstance.h"

namespace {

#ifdef _DEBUG
constexpr bool isDebugBuild = true;
#else
constexpr bool isDebugBuild = false;
#endif

#ifdef BUNDLE
constexpr bool usesMetro = false;
#else
constexpr bool usesMetro = true;
#endif

void ConfigureInstance(winrt::Microsoft::ReactNative::ReactInstanceSettings const &settings) {
  winrt::Microsoft::ReactNative::RegisterAutolinkedNativeModulePackages(
      settings.PackageProviders());
  settings.BundleRootPath(L"file://" + Sidehop::GetAppDirectory() + L"\\Bundle\\");
  settings.JavaScriptBundleFile(L"index.windows");
  settings.DebugBundlePath(L"index");
  settings.UseFastRefresh(usesMetro);
  settings.UseDirectDebugger(isDebugBuild);
  settings.UseDeveloperSupport(isDebugBuild);
}

} // namespace

int CALLBACK WinMain(HINSTANCE, HINSTANCE, PSTR, int) {
  if (!Sidehop::AcquireInstanceLock()) {
    Sidehop::ActivateFirstInstance();
    return 0;
  }

  winrt::init_apartment(winrt::apartment_type::single_threaded);
  SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2);

  auto app = winrt::Microsoft::ReactNative::ReactNativeAppBuilder().Build();
  ConfigureInstance(app.ReactNativeHost().InstanceSettings());
  Sidehop::RegisterHostModule(app);

  app.AppWindow().Title(L"Sidehop");
  HWND window = winrt::Microsoft::UI::GetWindowFromWindowId(app.AppWindow().Id());
  Sidehop::ConfigureMainWindow(window);
  Sidehop::MarkInstanceWindow(window);

  app.ReactViewOptions().ComponentName(L"Sidehop");
  app.Start();
  // Each handler holds a React context, which must not outlive `app`.
  Sidehop::RemoveFileDragHandler();
  Sidehop::RemoveShortcutKeyHandler();
  return 0;
}
