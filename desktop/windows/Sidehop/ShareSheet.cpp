#include "pch.h"

#include "ShareSheet.h"

#include <shobjidl.h>

#include <winrt/Windows.ApplicationModel.DataTransfer.h>
#include <winrt/Windows.Storage.h>

namespace Sidehop {

using winrt::Windows::ApplicationModel::DataTransfer::DataRequestedEventArgs;
using winrt::Windows::ApplicationModel::DataTransfer::DataTransferManager;
using winrt::Windows::Foundation::IAsyncAction;
using winrt::Windows::Storage::IStorageItem;
using winrt::Windows::Storage::StorageFile;

IAsyncAction ShowShareSheet(HWND window, std::vector<std::wstring> paths) {
  auto items = winrt::single_threaded_vector<IStorageItem>();
  for (auto const &path : paths) {
    StorageFile file = co_await StorageFile::GetFileFromPathAsync(path);
    items.Append(file);
  }

  auto interop = winrt::get_activation_factory<DataTransferManager, IDataTransferManagerInterop>();
  DataTransferManager manager{nullptr};
  winrt::check_hresult(interop->GetForWindow(
      window, winrt::guid_of<DataTransferManager>(), winrt::put_abi(manager)));

  // A window has one manager, so the handler of the previous call would offer its files again.
  static winrt::event_token handlerToken;
  if (handlerToken) manager.DataRequested(handlerToken);
  handlerToken = manager.DataRequested(
      [items](DataTransferManager const &, DataRequestedEventArgs const &event) {
        auto data = event.Request().Data();
        // The share sheet refuses data without a title.
        data.Properties().Title(items.GetAt(0).Name());
        data.SetStorageItems(items);
      });
  winrt::check_hresult(interop->ShowShareUIForWindow(window));
}

} // namespace Sidehop
