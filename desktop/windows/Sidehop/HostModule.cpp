#include "pch.h"

#include "HostModule.h"

#include <NativeModules.h>

#include <filesystem>
#include <map>
#include <thread>

#include "ShareSheet.h"
#include "System/Clipboard.h"
#include "System/FileActions.h"
#include "System/FileDialogs.h"
#include "System/FileDrag.h"
#include "System/MainWindow.h"
#include "System/ShortcutKeys.h"
#include "System/SidecarProcess.h"
#include "Thumbnails.h"

namespace Sidehop {
namespace {

using Paths = std::vector<std::wstring>;
using PickedItems = std::vector<std::map<std::wstring, std::wstring>>;
using React::ReactPromise;
using winrt::Windows::Foundation::AsyncStatus;

React::ReactPropertyId<React::ReactNativeWindow> GetWindowPropertyId() {
  return {L"Sidehop", L"Window"};
}

// Settles `promise` with the result or the exception of `task`.
template <typename Result, typename Task>
void SettlePromise(ReactPromise<Result> const &promise, Task const &task) noexcept {
  try {
    if constexpr (std::is_void_v<Result>) {
      task();
      promise.Resolve();
    } else {
      promise.Resolve(task());
    }
  } catch (...) {
    promise.Reject(winrt::to_message().c_str());
  }
}

// The shell's functions block, and need a single-threaded apartment.
template <typename Result, typename Task>
void RunOnNewThread(ReactPromise<Result> const &promise, Task task) {
  std::thread([promise, task] {
    winrt::init_apartment(winrt::apartment_type::single_threaded);
    SettlePromise(promise, task);
    winrt::uninit_apartment();
  }).detach();
}

template <typename Result, typename Operation>
void SettleOnCompletion(ReactPromise<Result> const &promise, Operation const &operation) {
  operation.Completed([promise](Operation const &completedOperation, AsyncStatus) {
    SettlePromise(promise, [&] { return completedOperation.GetResults(); });
  });
}

PickedItems DescribeItems(Paths const &paths) {
  PickedItems items;
  for (auto const &path : paths) {
    std::error_code ignoredError;
    auto &item = items.emplace_back();
    item[L"path"] = path;
    item[L"kind"] = std::filesystem::is_directory(path, ignoredError) ? L"directory" : L"file";
  }
  return items;
}

bool HasFocusedControl(React::ReactContext const &context) {
  namespace Composition = winrt::Microsoft::ReactNative::Composition;
  auto rootTag = context.Properties().Get(GetWindowPropertyId()).ReactNativeIsland().RootTag();
  auto root = Composition::CompositionUIService::ComponentFromReactTag(context.Handle(), rootTag);
  return root && root.as<Composition::RootComponentView>().GetFocusedComponent();
}

} // namespace

REACT_MODULE(HostModule, L"SidehopHost")
struct HostModule {
  REACT_INIT(Initialize)
  void Initialize(React::ReactContext const &context) noexcept {
    m_context = context;
    auto windowId = React::ReactCoreInjection::GetTopLevelWindowId(context.Properties().Handle());
    m_window = reinterpret_cast<HWND>(windowId);
    context.UIDispatcher().Post([context, window = m_window] {
      SetShortcutKeyHandler(window, [context](std::wstring const &key) {
        if (key == L"Enter" && HasFocusedControl(context)) return;
        context.EmitJSEvent(L"RCTDeviceEventEmitter", L"shortcutKey", key);
      });
      SetFileDragHandler(window, [context](char const *phase, double x, double y) {
        React::JSValueObject drag{{"phase", phase}, {"x", x}, {"y", y}};
        context.EmitJSEvent(L"RCTDeviceEventEmitter", L"fileDrag", drag);
      });
    });
  }

  REACT_METHOD(startSidecar)
  void startSidecar(ReactPromise<std::string> promise) noexcept {
    RunOnNewThread(promise, [] { return StartSidecar(); });
  }

  REACT_METHOD(pickFiles)
  void pickFiles(bool isMediaOnly, ReactPromise<PickedItems> promise) noexcept {
    RunOnNewThread(promise, [window = m_window, isMediaOnly] {
      return DescribeItems(PickFiles(window, isMediaOnly));
    });
  }

  REACT_METHOD(pickDirectories)
  void pickDirectories(bool allowsMultiple, ReactPromise<PickedItems> promise) noexcept {
    RunOnNewThread(promise, [window = m_window, allowsMultiple] {
      return DescribeItems(PickDirectories(window, allowsMultiple));
    });
  }

  REACT_METHOD(readDraggedItems)
  void readDraggedItems(ReactPromise<PickedItems> promise) noexcept {
    m_context.UIDispatcher().Post([promise] {
      RunOnNewThread(promise, [paths = GetDroppedPaths()] { return DescribeItems(paths); });
    });
  }

  REACT_METHOD(openFile)
  void openFile(std::wstring path, ReactPromise<bool> promise) noexcept {
    RunOnNewThread(promise, [window = m_window, path] { return OpenWithDefaultApp(window, path); });
  }

  REACT_METHOD(revealFile)
  void revealFile(std::wstring path, ReactPromise<void> promise) noexcept {
    RunOnNewThread(promise, [path] { RevealInExplorer(path); });
  }

  REACT_METHOD(shareFiles)
  void shareFiles(Paths paths, ReactPromise<void> promise) noexcept {
    m_context.UIDispatcher().Post([window = m_window, paths, promise] {
      SettleOnCompletion(promise, ShowShareSheet(window, paths));
    });
  }

  REACT_METHOD(loadThumbnail)
  void loadThumbnail(
      std::wstring path, uint32_t pixelSize, ReactPromise<winrt::hstring> promise) noexcept {
    SettleOnCompletion(promise, LoadThumbnail(path, pixelSize));
  }

  REACT_METHOD(readClipboard)
  void readClipboard(ReactPromise<std::wstring> promise) noexcept {
    RunOnNewThread(promise, [window = m_window] { return ReadClipboardText(window); });
  }

  REACT_METHOD(writeClipboard)
  void writeClipboard(std::wstring text, ReactPromise<void> promise) noexcept {
    RunOnNewThread(promise, [window = m_window, text] { WriteClipboardText(window, text); });
  }

  REACT_METHOD(setExitWarning)
  void setExitWarning(std::wstring message) noexcept {
    m_context.UIDispatcher().Post([message] { SetExitWarning(message); });
  }

  REACT_METHOD(requestAttention)
  void requestAttention() noexcept {
    m_context.UIDispatcher().Post([window = m_window] { RequestAttention(window); });
  }

  // `NativeEventEmitter` requires these two methods. Events are emitted regardless of listeners.
  REACT_METHOD(addListener)
  void addListener(std::string) noexcept {}

  REACT_METHOD(removeListeners)
  void removeListeners(double) noexcept {}

private:
  React::ReactContext m_context;
  HWND m_window = nullptr;
};

struct HostPackageProvider : winrt::implements<HostPackageProvider, React::IReactPackageProvider> {
  void CreatePackage(React::IReactPackageBuilder const &packageBuilder) noexcept {
    React::AddAttributedModules(packageBuilder, true);
  }
};

void RegisterHostModule(React::ReactNativeWin32App const &app) {
  auto settings = app.ReactNativeHost().InstanceSettings();
  settings.PackageProviders().Append(winrt::make<HostPackageProvider>());
  React::ReactPropertyBag(settings.Properties())
      .Set(GetWindowPropertyId(), app.ReactNativeWindow());
}

} // namespace Sidehop
