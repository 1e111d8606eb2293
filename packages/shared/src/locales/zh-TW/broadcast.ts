import type { Translation } from '../../i18n';
import type { broadcast as english } from '../en/broadcast';

export const broadcast: Translation<typeof english> = {
    "title": "即時分享",
    "goLive": "開始轉播",
    "goLiveAgain": "恢復轉播",
    "stop": "停止轉播",
    "intro": {
        "title": "讓家人一起看比賽",
        "body": "只要掃描 QR 碼，不用 App 也不用帳號，就能在自己的手機看到每個攻防。"
    },
    "privacy": "有連結的人都能觀看。照片、評分與備註只留在這支手機。頁面會在最後一筆紀錄的 {{days}} 天後刪除。",
    "signIn": {
        "button": "使用 Google 帳戶登入",
        "why": "登入後，只有你能更動這場比賽的頁面。",
        "again": "請登入以繼續分享。紀錄都存在這支手機，會依序傳送。",
        "backToApp": "返回 Rosinbook"
    },
    "names": {
        "label": "球員姓名",
        "short": "部分隱藏",
        "full": "全名",
        "numbers": "僅背號",
        "example": "觀眾會看到「{{example}}」。"
    },
    "youtube": {
        "label": "YouTube 連結（選填）",
        "added": "觀眾可在 YouTube 分頁看到這部影片。",
        "notAVideo": "這不是 YouTube 影片或直播的連結。",
        "channel": "這是頻道連結。請在 YouTube 開啟直播，點「分享」後貼上該連結。"
    },
    "link": {
        "qrCode": "比賽連結的 QR 碼",
        "scan": "掃描即可觀看比賽",
        "copy": "複製連結",
        "copied": "已複製連結",
        "notCopied": "無法複製連結。請選取 QR 碼下方的連結自行複製。",
        "share": "分享連結"
    },
    "pill": {
        "live": "LIVE · {{viewers}}",
        "waiting": "{{plays}} 筆待傳",
        "connecting": "連線中",
        "signIn": "請登入",
        "blocked": "無法傳送",
        "stopped": "已停止",
        "ended": "已分享"
    },
    "status": {
        "live_other": "轉播中，{{count}} 人觀看",
        "waiting_other": "{{count}} 筆紀錄等待傳送",
        "connecting": "正在連線至即時分享",
        "signIn": "請登入以繼續分享",
        "blocked": "紀錄目前無法傳送",
        "stopped": "轉播已停止",
        "ended": "已分享最終比分"
    },
    "notes": {
        "offline": "請繼續記錄。連線恢復後，所有紀錄會依序傳送。",
        "stopped": "觀眾會看到停止當下的賽況。恢復轉播後連結不變。"
    },
    "problems": {
        "unreachable": "無法連上即時分享。請檢查網路後再試一次。",
        "notSetUp": "這個版本的 Rosinbook 未設定即時分享伺服器。",
        "signedOut": "登入未通過驗證，請重新登入。",
        "notOwner": "這場比賽是用另一個 Google 帳戶分享的。請改用該帳戶登入，或建立新連結。",
        "overLimit": "比賽長度或分享場數已達伺服器上限。仍可照常記錄。",
        "invalid": "伺服器未接受這場比賽。請更新 Rosinbook 後再試一次。"
    },
    "newLink": "建立新連結",
    "delete": {
        "action": "刪除轉播",
        "title": "要刪除這場轉播嗎？",
        "body": "連結將對所有人失效。比賽仍會保留在這支手機。",
        "pending": "這支手機連上網路並登入後，就會刪除舊頁面。"
    },
    "account": {
        "title": "即時分享",
        "signedIn": "已使用 Google 帳戶登入",
        "onlyToShare": "只有即時分享比賽時才需要",
        "signOut": "登出",
        "delete": "刪除帳號",
        "deleteTitle": "要刪除即時分享帳號嗎？",
        "deleteBody": "你分享過的連結都會失效。球隊與比賽仍會保留在這支手機。",
        "deleted": "已刪除帳號"
    },
    "preview": {
        "title": "{{team}} 對 {{opponent}}",
        "description": "不用 App，即可查看比分、賽況與攻守紀錄。"
    }
};
